import { fireEvent, screen } from '@testing-library/react-native';
import Share from 'lucide-react-native/icons/share';
import { finishTransition, renderUi } from '../../../test/ui/renderUi';
import { ActionSheet } from './ActionSheet';
import { Menu } from './Menu';

jest.useFakeTimers();

describe('Menu', () => {
  it("defers an item's callback until the exit animation has ended", async () => {
    const onPress = jest.fn();
    await renderUi(<Menu label="More" items={[{ icon: Share, label: 'Export', onPress }]} />);
    fireEvent.press(screen.getByLabelText('More'));

    fireEvent.press(screen.getByRole('menuitem', { name: 'Export' }));

    expect(onPress).not.toHaveBeenCalled();
    await finishTransition();
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('ActionSheet', () => {
  it("calls onClose before an item's callback", async () => {
    const calls = [];
    const items = [{ icon: Share, label: 'Export', onPress: () => calls.push('onPress') }];
    await renderUi(
      <ActionSheet title="Idea 1" items={items} onClose={() => calls.push('onClose')} />,
    );

    fireEvent.press(screen.getByRole('menuitem', { name: 'Export' }));
    await finishTransition();

    expect(calls).toEqual(['onClose', 'onPress']);
  });
});
