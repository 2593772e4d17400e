import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../app/App';
import { emulateNativeOverflow } from './emulateNativeOverflow';
import { emulateNativeTextInput } from './emulateNativeTextInput';
import { emulateNativeTouch } from './emulateNativeTouch';
import { Launcher } from './launcher/Launcher';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './services/createPreviewServices';

emulateNativeOverflow();
emulateNativeTextInput();
emulateNativeTouch();

const options = parsePreviewOptions(window.location.search);

if (options === null) {
    registerRootComponent(Launcher);
} else {
    void createPreviewServices(options).then((services) =>
        registerRootComponent(() => createElement(App, { services })),
    );
}
