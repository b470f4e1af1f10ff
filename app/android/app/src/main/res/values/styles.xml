<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/brand</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:windowBackground">@color/page</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
  </style>
  <style name="SplashTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splash</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/brand</item>
  </style>
</resources>
