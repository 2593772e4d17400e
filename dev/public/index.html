<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Thenar</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* The rules below reproduce native behaviour that the browser lacks by default. */
            * {
                scrollbar-width: none;
            }
            svg {
                position: relative;
                flex-shrink: 0;
            }
            input,
            textarea {
                position: relative;
                outline: none;
            }
            textarea {
                field-sizing: content;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
