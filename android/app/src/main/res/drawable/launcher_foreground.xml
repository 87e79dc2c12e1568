<!-- The inset keeps the wings inside the icon's circular safe zone. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/robot"
    android:inset="23%" />
