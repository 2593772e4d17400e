import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { SignatureStroke } from '../src/utils/signature';
import { TEST_SIGNATURE } from './factories/forms';
import { TEST_PASSCODE } from './renderApp';
import { enterPasscode, flushUpdates, pressButton } from './userActions';

export async function drawSignature(stroke: SignatureStroke = TEST_SIGNATURE.strokes[0]!) {
    act(() => fireGestureHandler(getByGestureTestId('signature-pad'), [...stroke]));
    await flushUpdates();
}

export async function exitKiosk() {
    await pressButton('Practitioner unlock');
    await enterPasscode(TEST_PASSCODE);
}
