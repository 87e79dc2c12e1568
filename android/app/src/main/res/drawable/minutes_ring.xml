<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/white" />
        </shape>
    </item>
    <item>
        <shape
            android:innerRadiusRatio="3.6"
            android:shape="ring"
            android:thicknessRatio="6.5"
            android:useLevel="false">
            <solid android:color="@color/warning_container" />
        </shape>
    </item>
    <item android:id="@android:id/progress">
        <rotate
            android:fromDegrees="270"
            android:toDegrees="270">
            <shape
                android:innerRadiusRatio="3.6"
                android:shape="ring"
                android:thicknessRatio="6.5"
                android:useLevel="true">
                <solid android:color="@color/warning_fill" />
            </shape>
        </rotate>
    </item>
</layer-list>
