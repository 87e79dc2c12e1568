export type NativeLibrary = {
  name: string;
  licence: string;
  copyright: string;
  /** Replaces the licence's text for a library that is not open source. */
  termsUrl?: string;
  /** The prefixes of its Gradle coordinates, and its CocoaPods names. */
  identifiers: string[];
};

const META = "Copyright (c) Meta Platforms, Inc. and affiliates.";

/** The libraries that Gradle and CocoaPods add to the app, which have no npm package to read. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  {
    name: "AndroidX",
    licence: "Apache-2.0",
    copyright: "Copyright The Android Open Source Project",
    identifiers: ["androidx."],
  },
  {
    name: "Async Storage shared storage",
    licence: "MIT",
    copyright: "",
    identifiers: ["io.github.react-native-async-storage:"],
  },
  { name: "Boost", licence: "BSL-1.0", copyright: "", identifiers: ["boost"] },
  {
    name: "double-conversion",
    licence: "BSD-3-Clause",
    copyright: "Copyright 2006-2011, the V8 project authors.",
    identifiers: ["DoubleConversion"],
  },
  {
    name: "fast_float",
    licence: "MIT",
    copyright: "Copyright (c) 2021 The fast_float authors",
    identifiers: ["fast_float"],
  },
  { name: "fbjni", licence: "Apache-2.0", copyright: META, identifiers: ["com.facebook.fbjni:"] },
  {
    name: "fmt",
    licence: "MIT",
    copyright: "Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors",
    identifiers: ["fmt"],
  },
  { name: "Folly", licence: "Apache-2.0", copyright: META, identifiers: ["RCT-Folly"] },
  { name: "Fresco", licence: "MIT", copyright: META, identifiers: ["com.facebook.fresco:"] },
  {
    name: "glog",
    licence: "BSD-3-Clause",
    copyright: "Copyright (c) 2008, Google Inc.",
    identifiers: ["glog"],
  },
  {
    name: "Google Play services and Play Billing",
    licence: "Android Software Development Kit License",
    copyright: "Copyright Google LLC",
    termsUrl: "https://developer.android.com/studio/terms",
    identifiers: ["com.google.android.gms:"],
  },
  {
    name: "Hermes",
    licence: "MIT",
    copyright: META,
    identifiers: ["com.facebook.react:hermes-android"],
  },
  {
    name: "Infer annotations",
    licence: "MIT",
    copyright: META,
    identifiers: ["com.facebook.infer.annotation:"],
  },
  {
    name: "javax.inject",
    licence: "Apache-2.0",
    copyright: "Copyright (C) 2009 The JSR-330 Expert Group",
    identifiers: ["javax.inject:"],
  },
  {
    name: "JSR 305 annotations",
    licence: "Apache-2.0",
    copyright: "",
    identifiers: ["com.google.code.findbugs:"],
  },
  {
    name: "Kotlin and kotlinx.coroutines",
    licence: "Apache-2.0",
    copyright: "Copyright JetBrains s.r.o. and Kotlin Programming Language contributors",
    identifiers: ["org.jetbrains.kotlin:", "org.jetbrains.kotlinx:"],
  },
  {
    name: "Material Components for Android",
    licence: "Apache-2.0",
    copyright: "Copyright The Android Open Source Project",
    identifiers: ["com.google.android.material:"],
  },
  {
    name: "OkHttp and Okio",
    licence: "Apache-2.0",
    copyright: "Copyright Square, Inc.",
    identifiers: ["com.squareup.okhttp3:", "com.squareup.okio:"],
  },
  {
    name: "OpenIAP",
    licence: "MIT",
    copyright: "",
    identifiers: ["io.github.hyochan.openiap:", "openiap"],
  },
  {
    name: "SocketRocket",
    licence: "BSD-3-Clause",
    copyright: "Copyright (c) 2016-present, Facebook, Inc.",
    identifiers: ["SocketRocket"],
  },
  {
    name: "SoLoader",
    licence: "Apache-2.0",
    copyright: META,
    identifiers: ["com.facebook.soloader:"],
  },
  { name: "Yoga", licence: "MIT", copyright: META, identifiers: ["com.facebook.yoga:"] },
];
