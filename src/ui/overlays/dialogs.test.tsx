import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { finishTransition, renderUi } from '../../../test/ui/renderUi';
import { AppError } from '../../domain/errors';
import { ConfirmDialog } from './ConfirmDialog';
import { RenameDialog } from './RenameDialog';

jest.useFakeTimers();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function throwNameEmpty() {
  throw new AppError({ code: 'nameEmpty' }, 'name must not be empty');
}

describe('ConfirmDialog', () => {
  const props = { title: 'Delete?', message: 'It has 2 takes.', confirmLabel: 'Delete' };

  it('confirms once on a double tap', async () => {
    const onConfirm = jest.fn();
    await renderUi(<ConfirmDialog {...props} onConfirm={onConfirm} onClose={jest.fn()} />);

    pressButton('Delete');
    pressButton('Delete');
    await finishTransition();

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('does not confirm on Cancel', async () => {
    const onConfirm = jest.fn();
    await renderUi(<ConfirmDialog {...props} onConfirm={onConfirm} onClose={jest.fn()} />);

    pressButton('Cancel');
    await finishTransition();

    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('RenameDialog', () => {
  const props = { title: 'Rename', initialName: 'Idea 1', onClose: jest.fn() };

  it('submits the typed text', async () => {
    const onSubmit = jest.fn();
    await renderUi(<RenameDialog {...props} onSubmit={onSubmit} />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Chorus');
    pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('Chorus');
  });

  it('stays above a keyboard that was already open', async () => {
    const metrics = { screenX: 0, screenY: 544, width: 390, height: 300 };
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce(metrics);

    await renderUi(<RenameDialog {...props} onSubmit={jest.fn()} />);

    expect(screen.getByLabelText('Rename')).toHaveStyle({ marginBottom: 300 });
  });

  it('shows the error that onSubmit throws', async () => {
    await renderUi(<RenameDialog {...props} onSubmit={throwNameEmpty} />);

    pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });
});
