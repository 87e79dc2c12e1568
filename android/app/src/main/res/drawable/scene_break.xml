<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="200dp"
    android:height="139dp"
    android:viewportWidth="1180"
    android:viewportHeight="820">
    <path
        android:pathData="M0,0h1180v820h-1180z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="0"
                android:startY="0"
                android:endX="0"
                android:endY="820"
                android:startColor="#C6EBE2"
                android:endColor="#EDF8EE" />
        </aapt:attr>
    </path>
    <path
        android:fillColor="#FFE7B8"
        android:pathData="M830,650a100,100 0 1 0 200,0a100,100 0 1 0 -200,0z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.7"
        android:pathData="M110,230a16,16 0 0 1 4,-32a28,28 0 0 1 52,-8a20,20 0 0 1 22,12a14,14 0 0 1 2,28z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.7"
        android:pathData="M330,120a16,16 0 0 1 4,-32a28,28 0 0 1 52,-8a20,20 0 0 1 22,12a14,14 0 0 1 2,28z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.7"
        android:pathData="M980,190a16,16 0 0 1 4,-32a28,28 0 0 1 52,-8a20,20 0 0 1 22,12a14,14 0 0 1 2,28z" />
    <path
        android:fillColor="#B4DFCB"
        android:pathData="M0,660C150,590 290,610 450,660S860,700 1180,610V820H0z" />
    <path
        android:fillColor="#79BFA5"
        android:pathData="M44,560a26,36.4 0 1 0 52,0a26,36.4 0 1 0 -52,0z" />
    <path
        android:fillColor="#79BFA5"
        android:pathData="M70,560h0a4,4 0 0 1 4,4v54.4a4,4 0 0 1 -4,4h0a4,4 0 0 1 -4,-4v-54.4a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="#79BFA5"
        android:pathData="M110,566a18,25.2 0 1 0 36,0a18,25.2 0 1 0 -36,0z" />
    <path
        android:fillColor="#79BFA5"
        android:pathData="M128,566h0a4,4 0 0 1 4,4v43.2a4,4 0 0 1 -4,4h0a4,4 0 0 1 -4,-4v-43.2a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="#79BFA5"
        android:pathData="M1086,566a24,33.6 0 1 0 48,0a24,33.6 0 1 0 -48,0z" />
    <path
        android:fillColor="#79BFA5"
        android:pathData="M1110,566h0a4,4 0 0 1 4,4v51.6a4,4 0 0 1 -4,4h0a4,4 0 0 1 -4,-4v-51.6a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="#94CFB7"
        android:pathData="M0,750C200,690 400,730 620,755S980,750 1180,710V820H0z" />
</vector>
