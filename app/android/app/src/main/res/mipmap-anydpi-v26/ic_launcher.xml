<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/hero" />
    <foreground android:drawable="@drawable/emblem" />
    <monochrome>
        <inset
            android:drawable="@drawable/ic_notification"
            android:inset="25%" />
    </monochrome>
</adaptive-icon>
