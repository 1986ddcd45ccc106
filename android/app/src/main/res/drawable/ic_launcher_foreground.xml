<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="48.5" android:translateY="78" android:rotation="12" android:scaleX="0.41" android:scaleY="0.41">
        <path android:pathData="M0 10V-82" android:strokeColor="#A9DDBB" android:strokeWidth="4" android:strokeLineCap="round" />
        <group android:translateY="-16" android:rotation="54" android:scaleX="1.0" android:scaleY="1.0">
            <path android:pathData="M0 0C17 -12 17 -42 0 -64C-17 -42 -17 -12 0 0Z" android:fillColor="#A9DDBB" />
            <path android:pathData="M0 -6V-52M0 -16l7 -8M0 -16l-7 -8M0 -30l6 -7M0 -30l-6 -7" android:strokeColor="#17402F" android:strokeWidth="1.5" android:strokeLineCap="round" />
        </group>
        <group android:translateY="-28" android:rotation="-54" android:scaleX="0.97" android:scaleY="0.97">
            <path android:pathData="M0 0C17 -12 17 -42 0 -64C-17 -42 -17 -12 0 0Z" android:fillColor="#A9DDBB" />
            <path android:pathData="M0 -6V-52M0 -16l7 -8M0 -16l-7 -8M0 -30l6 -7M0 -30l-6 -7" android:strokeColor="#17402F" android:strokeWidth="1.5" android:strokeLineCap="round" />
        </group>
        <group android:translateY="-50" android:rotation="50" android:scaleX="0.88" android:scaleY="0.88">
            <path android:pathData="M0 0C17 -12 17 -42 0 -64C-17 -42 -17 -12 0 0Z" android:fillColor="#A9DDBB" />
            <path android:pathData="M0 -6V-52M0 -16l7 -8M0 -16l-7 -8M0 -30l6 -7M0 -30l-6 -7" android:strokeColor="#17402F" android:strokeWidth="1.5" android:strokeLineCap="round" />
        </group>
        <group android:translateY="-62" android:rotation="-50" android:scaleX="0.84" android:scaleY="0.84">
            <path android:pathData="M0 0C17 -12 17 -42 0 -64C-17 -42 -17 -12 0 0Z" android:fillColor="#A9DDBB" />
            <path android:pathData="M0 -6V-52M0 -16l7 -8M0 -16l-7 -8M0 -30l6 -7M0 -30l-6 -7" android:strokeColor="#17402F" android:strokeWidth="1.5" android:strokeLineCap="round" />
        </group>
        <group android:translateY="-80" android:rotation="0" android:scaleX="0.82" android:scaleY="0.82">
            <path android:pathData="M0 0C17 -12 17 -42 0 -64C-17 -42 -17 -12 0 0Z" android:fillColor="#F2C14E" />
            <path android:pathData="M0 -6V-52M0 -16l7 -8M0 -16l-7 -8M0 -30l6 -7M0 -30l-6 -7" android:strokeColor="#17402F" android:strokeWidth="1.5" android:strokeLineCap="round" />
        </group>
    </group>
</vector>
