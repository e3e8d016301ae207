<!-- The monochrome layer of assets/icon. JavaScript references this drawable by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:translateX="32" android:translateY="44.7">
        <group android:name="hull">
            <clip-path android:pathData="M-13,-43 H13 V-17.2 Q0,-14.7 -13,-17.2 Z M-13,-14.8 Q0,-12.3 13,-14.8 V-8 H-13 Z" />
            <path
                android:fillColor="#FFFFFF"
                android:fillType="evenOdd"
                android:pathData="M-0.9,-41.4 q0.9,-0.8 1.8,0 C7.2,-35.4 9.6,-27.6 9.6,-20.5 c0,4 -0.6,7.4 -1.5,10.4 Q7.8,-9 6.6,-9 H-6.6 Q-7.8,-9 -8.1,-10.1 c-0.9,-3 -1.5,-6.4 -1.5,-10.4 C-9.6,-27.6 -7.2,-35.4 -0.9,-41.4 Z M-4,-26 a4,4 0 0 0 8,0 a4,4 0 0 0 -8,0 Z" />
        </group>
        <path
            android:name="nozzle_and_sun"
            android:fillColor="#FFFFFF"
            android:pathData="M-3.3,-9.5 l-1.4,3.4 h9.4 l-1.4,-3.4 Z M-9.5,7.2 a9.7,9.7 0 0 1 19,0 a64,64 0 0 0 -19,0 Z" />
        <path
            android:name="legs_and_horizon"
            android:pathData="M-8.2,-19 l-7.3,18 M8.2,-19 l7.3,18 M-17.7,-1 h4.4 M13.3,-1 h4.4 M-24,15 a60,60 0 0 1 48,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
