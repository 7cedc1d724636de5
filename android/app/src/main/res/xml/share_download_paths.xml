<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's file, which omits the external cache that view capture uses. -->
<paths>
    <cache-path name="cache" path="/" />
    <external-cache-path name="external_cache" path="/" />
</paths>
