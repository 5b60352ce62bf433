<!-- The emblem in one colour, cropped to its ring. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group
        android:translateX="-21"
        android:translateY="-21">
        <path
            android:pathData="M54,26a28,28 0 1,0 0,56a28,28 0 1,0 0,-56z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:pathData="M54,37c-7,0 -12.5,5.5 -12.5,12.4c0,8.8 12.5,22.6 12.5,22.6s12.5,-13.8 12.5,-22.6c0,-6.9 -5.5,-12.4 -12.5,-12.4zM54,44.6a4.8,4.8 0 1,1 0,9.6a4.8,4.8 0 1,1 0,-9.6z"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd" />
    </group>
</vector>
