<!-- The Kanban icon of Phosphor (MIT licence). -->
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
            android:pathData="M216 48H40a8 8 0 0 0-8 8v152a16 16 0 0 0 16 16h40a16 16 0 0 0 16-16v-48h48v16a16 16 0 0 0 16 16h40a16 16 0 0 0 16-16V56a8 8 0 0 0-8-8M88 208H48v-80h40Zm0-96H48V64h40Zm64 32h-48V64h48Zm56 32h-40v-48h40Zm0-64h-40V64h40Z" />
    </group>
</vector>
