// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import './projects.js';
import './ios.js';
import './linking.js';
import './releases.js';
