<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.56"
        android:scaleY="0.56"
        android:translateX="26"
        android:translateY="26">
        <path
            android:fillColor="@color/on_primary"
            android:fillType="evenOdd"
            android:pathData="@string/logo_path" />
    </group>
</vector>
