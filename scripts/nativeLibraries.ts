export type NativeLibrary = {
  name: string;
  licence: string;
  copyright: string;
  /** Replaces the licence's standard text: a required notice, or the URL of proprietary terms. */
  notice?: string;
  /** Gradle coordinate prefixes and CocoaPods names; empty if another library embeds its code. */
  identifiers: string[];
};

const META = "Copyright (c) Meta Platforms, Inc. and affiliates.";
const FACEBOOK = "Copyright (c) Facebook, Inc. and its affiliates.";
const DTOA_NOTICE = `The author of this software is David M. Gay.

Permission to use, copy, modify, and distribute this software for any purpose without fee is hereby
granted, provided that this entire notice is included in all copies of any software which is or
includes a copy or modification of this software and in all copies of the supporting documentation
for such software.

THIS SOFTWARE IS BEING PROVIDED "AS IS", WITHOUT ANY EXPRESS OR IMPLIED WARRANTY. IN PARTICULAR,
NEITHER THE AUTHOR NOR LUCENT MAKES ANY REPRESENTATION OR WARRANTY OF ANY KIND CONCERNING THE
MERCHANTABILITY OF THIS SOFTWARE OR ITS FITNESS FOR ANY PARTICULAR PURPOSE.`;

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
    copyright: "Copyright (c) 2025 Krzysztof Borowy",
    identifiers: ["io.github.react-native-async-storage:"],
  },
  { name: "Boost", licence: "BSL-1.0", copyright: "", identifiers: ["boost"] },
  {
    name: "Bolts",
    licence: "BSD-3-Clause",
    copyright: "Copyright (c) 2013-present, Facebook, Inc.",
    identifiers: ["com.parse.bolts:"],
  },
  {
    name: "double-conversion",
    licence: "BSD-3-Clause",
    copyright: "Copyright 2006-2011, the V8 project authors.",
    identifiers: ["DoubleConversion"],
  },
  {
    name: "dtoa (in Hermes)",
    licence: "dtoa",
    copyright: "Copyright (c) 1991, 2000, 2001 by Lucent Technologies.",
    notice: DTOA_NOTICE,
    identifiers: [],
  },
  {
    name: "fast_float",
    licence: "MIT",
    copyright: "Copyright (c) 2021 The fast_float authors",
    identifiers: ["fast_float"],
  },
  {
    name: "fbjni",
    licence: "Apache-2.0",
    copyright: FACEBOOK,
    identifiers: ["com.facebook.fbjni:"],
  },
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
    notice: "https://developer.android.com/studio/terms",
    identifiers: ["com.google.android.gms:", "com.android.billingclient:"],
  },
  {
    name: "Gson",
    licence: "Apache-2.0",
    copyright: "Copyright (C) 2008 Google Inc.",
    identifiers: ["com.google.code.gson:"],
  },
  {
    name: "Guava ListenableFuture",
    licence: "Apache-2.0",
    copyright: "Copyright (C) 2007 The Guava Authors",
    identifiers: ["com.google.guava:"],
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
    copyright: FACEBOOK,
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
    // Its POM says Apache-2.0, but its source is under the BSD licence.
    licence: "BSD-3-Clause",
    copyright: "Copyright (c) 2007-2009, JSR305 expert group",
    identifiers: ["com.google.code.findbugs:"],
  },
  {
    name: "Kermit",
    licence: "Apache-2.0",
    copyright: "Copyright (c) 2021 Touchlab",
    identifiers: ["co.touchlab:"],
  },
  {
    name: "Kotlin",
    licence: "Apache-2.0",
    copyright: "Copyright JetBrains s.r.o. and Kotlin Programming Language contributors",
    identifiers: ["org.jetbrains.kotlin:"],
  },
  {
    name: "kotlinx.coroutines",
    licence: "Apache-2.0",
    copyright: "Copyright 2016-2025 JetBrains s.r.o and contributors",
    identifiers: ["org.jetbrains.kotlinx:"],
  },
  {
    name: "libjpeg-turbo (in Fresco)",
    licence: "IJG",
    copyright: "",
    notice: "This software is based in part on the work of the Independent JPEG Group.",
    identifiers: [],
  },
  {
    name: "LLVM support library (in Hermes)",
    licence: "NCSA",
    copyright: "Copyright (c) 2003-2018 University of Illinois at Urbana-Champaign.",
    identifiers: [],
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
    copyright: "Copyright (c) 2025 hyo.dev",
    identifiers: ["io.github.hyochan.openiap:", "openiap"],
  },
  {
    name: "Protocol Buffers (in AndroidX DataStore)",
    licence: "BSD-3-Clause",
    copyright: "Copyright 2008 Google Inc.",
    identifiers: [],
  },
  {
    name: "Public Suffix List (in OkHttp)",
    licence: "MPL-2.0",
    copyright: "",
    notice:
      "Source: https://publicsuffix.org/list/public_suffix_list.dat\n\nLicence: https://mozilla.org/MPL/2.0/",
    identifiers: [],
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
  {
    name: "ThreadSafeQueue (in Worklets)",
    licence: "BSD-2-Clause",
    copyright: "Copyright (c) 2013 Juan Palacios",
    identifiers: [],
  },
  {
    name: "xxhashct (in React Native)",
    licence: "MIT",
    copyright: "Copyright (c) 2015 Daniel Kirchner",
    identifiers: [],
  },
  { name: "Yoga", licence: "MIT", copyright: META, identifiers: ["com.facebook.yoga:"] },
];
