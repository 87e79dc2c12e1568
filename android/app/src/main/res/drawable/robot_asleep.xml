<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="192dp"
    android:height="200dp"
    android:viewportWidth="240"
    android:viewportHeight="250">
    <group android:pivotX="32" android:pivotY="82" android:rotation="32">
        <path
            android:fillColor="#7478C4"
            android:pathData="M-1,82a33,15 0 1 0 66,0a33,15 0 1 0 -66,0z" />
    </group>
    <group android:pivotX="34" android:pivotY="112" android:rotation="-12">
        <path
            android:fillColor="#7478C4"
            android:fillAlpha="0.65"
            android:pathData="M10,112a24,11 0 1 0 48,0a24,11 0 1 0 -48,0z" />
    </group>
    <group android:pivotX="208" android:pivotY="82" android:rotation="-32">
        <path
            android:fillColor="#7478C4"
            android:pathData="M175,82a33,15 0 1 0 66,0a33,15 0 1 0 -66,0z" />
    </group>
    <group android:pivotX="206" android:pivotY="112" android:rotation="12">
        <path
            android:fillColor="#7478C4"
            android:fillAlpha="0.65"
            android:pathData="M182,112a24,11 0 1 0 48,0a24,11 0 1 0 -48,0z" />
    </group>
    <path
        android:fillColor="#5C8AA0"
        android:pathData="M100,222a20,5 0 1 0 40,0a20,5 0 1 0 -40,0z" />
    <path
        android:fillColor="#5C8AA0"
        android:fillAlpha="0.6"
        android:pathData="M109,236a11,3.5 0 1 0 22,0a11,3.5 0 1 0 -22,0z" />
    <group android:pivotX="84" android:pivotY="161" android:rotation="24">
        <path
            android:fillColor="#7478C4"
            android:pathData="M84,152h0a9,9 0 0 1 9,9v28a9,9 0 0 1 -9,9h0a9,9 0 0 1 -9,-9v-28a9,9 0 0 1 9,-9z" />
    </group>
    <group android:pivotX="156" android:pivotY="161" android:rotation="-24">
        <path
            android:fillColor="#7478C4"
            android:pathData="M156,152h0a9,9 0 0 1 9,9v28a9,9 0 0 1 -9,9h0a9,9 0 0 1 -9,-9v-28a9,9 0 0 1 9,-9z" />
    </group>
    <path
        android:fillColor="#BCBFE6"
        android:strokeColor="#9A9ED6"
        android:strokeWidth="3"
        android:pathData="M86 150h68c6 0 8 5 7 12-4 30-18 48-41 48s-37-18-41-48c-1-7 1-12 7-12z" />
    <path
        android:fillColor="#4F54B4"
        android:pathData="M108,178a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
    <path
        android:fillColor="#D9C48C"
        android:pathData="M120 178v-8a8 8 0 1 1-8 8z" />
    <path
        android:strokeColor="#7478C4"
        android:strokeWidth="6"
        android:strokeLineCap="round"
        android:pathData="M120 46V26" />
    <path
        android:fillColor="#D9C48C"
        android:pathData="M110,19a10,10 0 1 0 20,0a10,10 0 1 0 -20,0z" />
    <path
        android:fillColor="#BCBFE6"
        android:strokeColor="#9A9ED6"
        android:strokeWidth="3"
        android:pathData="M98,44h44a48,48 0 0 1 48,48v8a48,48 0 0 1 -48,48h-44a48,48 0 0 1 -48,-48v-8a48,48 0 0 1 48,-48z" />
    <path
        android:fillColor="#262A63"
        android:pathData="M99,64h42a33,33 0 0 1 33,33v2a33,33 0 0 1 -33,33h-42a33,33 0 0 1 -33,-33v-2a33,33 0 0 1 33,-33z" />
    <path
        android:fillColor="#B98BA8"
        android:fillAlpha="0.75"
        android:pathData="M76,114a7,4.5 0 1 0 14,0a7,4.5 0 1 0 -14,0z" />
    <path
        android:fillColor="#B98BA8"
        android:fillAlpha="0.75"
        android:pathData="M150,114a7,4.5 0 1 0 14,0a7,4.5 0 1 0 -14,0z" />
    <path
        android:strokeColor="#8FD3C9"
        android:strokeWidth="4.5"
        android:strokeLineCap="round"
        android:pathData="M87,95q9.5,10 19,0M134,95q9.5,10 19,0M114,115q6,5 12,0" />
</vector>
