import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { createAppointmentFixture } from '../../test/factories/appointments';
import { createSignedNote } from '../../test/factories/notes';
import { renderUnlockedApp } from '../../test/renderApp';
import { flushUpdates, openClientFile, pressButton, pressControl } from '../../test/userActions';

const NAVIGATION_STEPS = [
    ['tab', 'Today'],
    ['tab', 'Schedule'],
    ['tab', 'Search'],
    ['tab', 'Settings'],
    ['tab', 'Clients'],
    ['button', /^Maya Okafor,/],
    ['button', 'New note'],
    ['button', /^Body chart/],
] as const;

async function renderPractice() {
    const { context, clientId } = await createAppointmentFixture();
    await createSignedNote(context, clientId, { visitDate: '2027-01-05' });
    await renderUnlockedApp(context);
}

/** Pressable sets `onClick` on its host view, with or without a role. */
function getPressableControls() {
    return screen.root
        .findAll(({ type, props }) => typeof type === 'string' && props.onClick !== undefined)
        .filter((element) => !isHiddenFromAccessibility(element))
        .map(({ props }) => ({
            role: props.role ?? props.accessibilityRole,
            label: props.accessibilityLabel,
        }));
}

it('gives every pressable control on the main screens a role and a label', async () => {
    await renderPractice();

    for (const [stepRole, stepName] of NAVIGATION_STEPS) {
        await pressControl(stepRole, stepName);

        const controls = getPressableControls();
        expect(controls).not.toHaveLength(0);
        expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
    }
});

it('adjusts a slider with screen reader actions', async () => {
    await renderPractice();
    await openClientFile('Maya Okafor');
    await pressButton('New note');
    const slider = await screen.findByRole('adjustable', { name: 'Pain before' });

    for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
        fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    }
    await flushUpdates();

    expect(slider).toHaveAccessibilityValue({ min: 0, max: 10, now: 1 });
});
