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
                android:startColor="#0D0F26"
                android:endColor="#30347A" />
        </aapt:attr>
    </path>
    <path
        android:fillColor="#D5D6F5"
        android:fillAlpha="0.6"
        android:pathData="M88,70a2,2 0 1 0 4,0a2,2 0 1 0 -4,0zM287,250a3,3 0 1 0 6,0a3,3 0 1 0 -6,0zM368,60a2,2 0 1 0 4,0a2,2 0 1 0 -4,0zM477,110a3,3 0 1 0 6,0a3,3 0 1 0 -6,0zM638,50a2,2 0 1 0 4,0a2,2 0 1 0 -4,0zM757,120a3,3 0 1 0 6,0a3,3 0 1 0 -6,0zM818,260a2,2 0 1 0 4,0a2,2 0 1 0 -4,0zM907,70a3,3 0 1 0 6,0a3,3 0 1 0 -6,0zM1008,200a2,2 0 1 0 4,0a2,2 0 1 0 -4,0zM1107,90a3,3 0 1 0 6,0a3,3 0 1 0 -6,0zM1078,380a2,2 0 1 0 4,0a2,2 0 1 0 -4,0zM67,400a3,3 0 1 0 6,0a3,3 0 1 0 -6,0zM188,330a2,2 0 1 0 4,0a2,2 0 1 0 -4,0zM957,440a3,3 0 1 0 6,0a3,3 0 1 0 -6,0z" />
    <path
        android:fillColor="#D9C48C"
        android:pathData="M250,110a72,72 0 1 0 70,100a62,62 0 0 1 -70,-100z" />
    <path
        android:fillColor="#191B47"
        android:pathData="M0,660C150,590 290,610 450,660S860,700 1180,610V820H0z" />
    <path
        android:fillColor="#191B47"
        android:pathData="M44,560a26,36.4 0 1 0 52,0a26,36.4 0 1 0 -52,0z" />
    <path
        android:fillColor="#191B47"
        android:pathData="M70,560h0a4,4 0 0 1 4,4v54.4a4,4 0 0 1 -4,4h0a4,4 0 0 1 -4,-4v-54.4a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="#191B47"
        android:pathData="M110,566a18,25.2 0 1 0 36,0a18,25.2 0 1 0 -36,0z" />
    <path
        android:fillColor="#191B47"
        android:pathData="M128,566h0a4,4 0 0 1 4,4v43.2a4,4 0 0 1 -4,4h0a4,4 0 0 1 -4,-4v-43.2a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="#191B47"
        android:pathData="M1086,566a24,33.6 0 1 0 48,0a24,33.6 0 1 0 -48,0z" />
    <path
        android:fillColor="#191B47"
        android:pathData="M1110,566h0a4,4 0 0 1 4,4v51.6a4,4 0 0 1 -4,4h0a4,4 0 0 1 -4,-4v-51.6a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="#111336"
        android:pathData="M0,750C200,690 400,730 620,755S980,750 1180,710V820H0z" />
</vector>
