<resources>
    <!-- The path of ios/Shared/Brand.xcassets/Logo.imageset/Logo.svg, in a 100 × 100 viewport. -->
    <string name="logo_path" translatable="false">M50,0L93.3,25L93.3,75L50,100L6.7,75L6.7,25ZM43.41,27.59A6.6,6.6 0 1 1 56.59,27.59A6.6,6.6 0 1 1 63.17,39A6.6,6.6 0 1 1 56.59,50.41A6.6,6.6 0 1 1 43.41,50.41A6.6,6.6 0 1 1 36.83,39A6.6,6.6 0 1 1 43.41,27.59ZM44,39A6,6 0 1 0 56,39A6,6 0 1 0 44,39ZM49,78A22,22 0 0 1 27,56A22,22 0 0 1 49,78ZM51,78A22,22 0 0 1 73,56A22,22 0 0 1 51,78Z</string>
</resources>
