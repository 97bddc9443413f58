<!-- The Plus icon of Phosphor (MIT licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="512"
    android:viewportHeight="512">
    <path
        android:fillColor="@color/band"
        android:pathData="M21 256a235 235 0 1 0 470 0a235 235 0 1 0-470 0" />
    <group android:translateX="128" android:translateY="128">
        <path
            android:fillColor="@color/on_band"
            android:pathData="M224 128a8 8 0 0 1-8 8h-80v80a8 8 0 0 1-16 0v-80H40a8 8 0 0 1 0-16h80V40a8 8 0 0 1 16 0v80h80a8 8 0 0 1 8 8" />
    </group>
</vector>
