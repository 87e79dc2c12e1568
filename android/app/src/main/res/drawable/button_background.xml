<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="#40FFFFFF">
    <item>
        <shape>
            <solid android:color="@color/white" />
            <corners android:radius="36dp" />
        </shape>
    </item>
</ripple>
