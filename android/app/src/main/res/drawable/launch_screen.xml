<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="72dp" android:height="72dp" android:gravity="center">
        <shape>
            <solid android:color="@color/primary" />
            <corners android:radius="12dp" />
        </shape>
    </item>
    <item
        android:width="84dp"
        android:height="84dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
