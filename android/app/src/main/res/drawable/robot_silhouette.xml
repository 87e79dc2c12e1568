<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M58,48h44a48,48 0 0 1 48,48v8a48,48 0 0 1 -48,48h-44a48,48 0 0 1 -48,-48v-8a48,48 0 0 1 48,-48zM59,68h42a33,33 0 0 1 33,33v2a33,33 0 0 1 -33,33h-42a33,33 0 0 1 -33,-33v-2a33,33 0 0 1 33,-33zM56.5,88h0a7.5,7.5 0 0 1 7.5,7.5v7a7.5,7.5 0 0 1 -7.5,7.5h0a7.5,7.5 0 0 1 -7.5,-7.5v-7a7.5,7.5 0 0 1 7.5,-7.5zM103.5,88h0a7.5,7.5 0 0 1 7.5,7.5v7a7.5,7.5 0 0 1 -7.5,7.5h0a7.5,7.5 0 0 1 -7.5,-7.5v-7a7.5,7.5 0 0 1 7.5,-7.5z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M68,20a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="7"
        android:strokeLineCap="round"
        android:pathData="M80,50V28M71,117q9,8 18,0" />
</vector>
