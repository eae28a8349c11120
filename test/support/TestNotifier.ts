import { MemoryNotifier } from '../../dev/MemoryNotifier';

export class TestNotifier extends MemoryNotifier {
  /** The system's setting, which is also its answer to a request. */
  isGranted = true;

  hasPermission = async () => this.isGranted;
  requestPermission = jest.fn(async () => this.isGranted);
  openSettings = jest.fn(async () => {});
}
