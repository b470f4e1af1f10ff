<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/brand"/>
  <item android:drawable="@drawable/mark" android:gravity="center" android:width="240dp" android:height="240dp"/>
</layer-list>
