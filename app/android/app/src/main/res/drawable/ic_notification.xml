<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="92"
    android:viewportHeight="92">
    <group android:translateX="-2" android:translateY="-2">
        <path
            android:pathData="M8 48h78v12"
            android:strokeColor="@color/accent_soft"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M48 22L74 48L48 74L22 48ZM34 12v8h28v-8M28 82h40M48 74v8"
            android:strokeColor="@color/on_band"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
