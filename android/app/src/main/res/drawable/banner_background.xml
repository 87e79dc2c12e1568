<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/warning_container" />
    <corners android:radius="32dp" />
</shape>
