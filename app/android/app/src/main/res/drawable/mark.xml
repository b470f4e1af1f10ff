<!-- The same drawing as public/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:strokeColor="#FFFFFF" android:strokeWidth="2.6" android:strokeLineCap="round"
    android:pathData="M31 44v-4a4 4 0 0 1 4-4h4M69 36h4a4 4 0 0 1 4 4v4M77 64v4a4 4 0 0 1-4 4h-4M39 72h-4a4 4 0 0 1-4-4v-4"/>
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
    android:pathData="M40 42.5h28a3 3 0 0 1 3 3v17a3 3 0 0 1-3 3H40a3 3 0 0 1-3-3v-17a3 3 0 0 1 3-3zM46.5 47.5a3 3 0 1 0 0 6a3 3 0 1 0 0-6zM41 60.5h11a5.5 5.5 0 0 0-11 0zM56.5 49a1.2 1.2 0 0 0 0 2.4h9a1.2 1.2 0 0 0 0-2.4zM56.5 55a1.2 1.2 0 0 0 0 2.4h5.5a1.2 1.2 0 0 0 0-2.4z"/>
</vector>
