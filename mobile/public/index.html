<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>Unlisted</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #131317;
                word-break: keep-all;
            }
            #root {
                display: flex;
            }
            /* The list keeps its own place when rows are added above. */
            div {
                overflow-anchor: none;
            }
            textarea {
                field-sizing: content;
            }
            /* Their frames show the focus. */
            input,
            textarea {
                outline: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
