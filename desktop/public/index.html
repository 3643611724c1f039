<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Daubly</title>
        <!-- An inline style element would make Tauri add a nonce to style-src, which blocks react-native-web's. -->
        <link rel="stylesheet" href="/popover.css" />
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
