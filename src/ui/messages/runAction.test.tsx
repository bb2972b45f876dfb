import { act, screen } from '@testing-library/react-native';
import { renderUi } from '../../../test/ui/renderUi';
import { parseBpm } from '../../domain/tempo';
import { runAction } from './runAction';

jest.useFakeTimers();

beforeEach(() => renderUi(null));

it('describes a thrown AppError in a toast', () => {
  act(() => runAction(() => parseBpm('412')));

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a tempo from 30 to 300');
});

it('shows a generic sentence for an unexpected rejection', async () => {
  await act(async () => runAction(() => Promise.reject(new Error('SQLITE_BUSY'))));

  expect(screen.getByRole('alert')).toHaveTextContent("That didn't work. Please try again.");
});
