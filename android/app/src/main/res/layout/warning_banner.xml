<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:clipToPadding="false"
    android:padding="16dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:background="@drawable/banner_background"
        android:elevation="8dp"
        android:gravity="center_vertical"
        android:orientation="horizontal"
        android:paddingHorizontal="16dp"
        android:paddingVertical="12dp">

        <ImageView
            android:layout_width="80dp"
            android:layout_height="80dp"
            android:importantForAccessibility="no"
            android:src="@drawable/robot" />

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginHorizontal="16dp"
            android:layout_weight="1"
            android:orientation="vertical">

            <TextView
                android:id="@+id/title"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:textColor="@color/on_warning_container"
                android:textSize="26sp" />

            <TextView
                android:id="@+id/body"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:textColor="@color/on_warning_container"
                android:textSize="18sp" />
        </LinearLayout>

        <FrameLayout
            android:layout_width="76dp"
            android:layout_height="76dp"
            android:importantForAccessibility="noHideDescendants">

            <!-- A full ring is 15 minutes, the longest warning. It is mirrored to empty clockwise. -->
            <ProgressBar
                android:id="@+id/minutes_ring"
                style="?android:attr/progressBarStyleHorizontal"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:max="15"
                android:maxHeight="76dp"
                android:progressDrawable="@drawable/minutes_ring"
                android:scaleX="-1" />

            <TextView
                android:id="@+id/minutes"
                android:layout_width="40dp"
                android:layout_height="36dp"
                android:layout_gravity="center"
                android:autoSizeTextType="uniform"
                android:gravity="center"
                android:maxLines="1"
                android:textColor="@color/on_page" />
        </FrameLayout>
    </LinearLayout>
</FrameLayout>
