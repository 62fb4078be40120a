<!-- updatePeriodMillis is 0 because HomeWidgetProvider schedules its own updates. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/home_widget"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewLayout="@layout/home_widget"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />
