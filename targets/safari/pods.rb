# Keep this at the MMKVCore version of react-native-mmkv: both write the same files.
# Swift can import a static pod only if it has a module map.
pod 'MMKVAppExtension', '2.4.0', :modular_headers => true
