<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/band" />
    <item android:drawable="@drawable/ic_launch_logo" android:gravity="center" />
</layer-list>
