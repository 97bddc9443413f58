<!-- The CalendarBlank icon of Phosphor (MIT licence). -->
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
            android:pathData="M208 32h-24v-8a8 8 0 0 0-16 0v8H88v-8a8 8 0 0 0-16 0v8H48a16 16 0 0 0-16 16v160a16 16 0 0 0 16 16h160a16 16 0 0 0 16-16V48a16 16 0 0 0-16-16M72 48v8a8 8 0 0 0 16 0v-8h80v8a8 8 0 0 0 16 0v-8h24v32H48V48Zm136 160H48V96h160z" />
    </group>
</vector>
