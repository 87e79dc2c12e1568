<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/robot_silhouette"
    android:inset="27%" />
