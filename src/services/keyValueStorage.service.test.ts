import { createMMKV } from 'react-native-mmkv';
import { createKeyValueStorage } from './keyValueStorage.service';

const mockInstance = {
  getString: jest.fn(),
  set: jest.fn(),
  contains: jest.fn(),
  remove: jest.fn(),
  getAllKeys: jest.fn(),
  clearAll: jest.fn(),
};

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(() => mockInstance) }));

function throwNativeError(): never {
  throw new Error('Native failure');
}

describe('createKeyValueStorage', () => {
  it('does not open the file before the first use', () => {
    createKeyValueStorage();

    expect(createMMKV).not.toHaveBeenCalled();
  });

  it('opens the file with recovery from CRC failures', () => {
    createKeyValueStorage().getAllKeys();

    expect(createMMKV).toHaveBeenCalledWith({ id: 'tilth', recoveryStrategy: 'recover-on-error' });
  });

  it('opens the file once', () => {
    const storage = createKeyValueStorage();

    storage.getAllKeys();
    storage.getString('settings');

    expect(createMMKV).toHaveBeenCalledTimes(1);
  });

  it('retries after the file fails to open', () => {
    jest.mocked(createMMKV).mockImplementationOnce(throwNativeError);
    mockInstance.getAllKeys.mockReturnValue(['settings']);
    const storage = createKeyValueStorage();

    expect(() => storage.getAllKeys()).toThrow('Native failure');
    expect(storage.getAllKeys()).toEqual(['settings']);
  });
});

describe('getString', () => {
  it('returns the value of the key', () => {
    mockInstance.getString.mockReturnValue('1');

    expect(createKeyValueStorage().getString('schemaVersion')).toBe('1');
    expect(mockInstance.getString).toHaveBeenCalledWith('schemaVersion');
  });
});

describe('setString', () => {
  it('writes the value under the key', () => {
    createKeyValueStorage().setString('schemaVersion', '1');

    expect(mockInstance.set).toHaveBeenCalledWith('schemaVersion', '1');
  });

  it('throws when the write fails', () => {
    mockInstance.set.mockImplementationOnce(throwNativeError);

    expect(() => createKeyValueStorage().setString('schemaVersion', '1')).toThrow('Native failure');
  });
});

describe('removeKey', () => {
  it('removes an existing key', () => {
    mockInstance.contains.mockReturnValue(true);
    mockInstance.remove.mockReturnValue(true);

    createKeyValueStorage().removeKey('draft');

    expect(mockInstance.remove).toHaveBeenCalledWith('draft');
  });

  it('ignores a missing key', () => {
    mockInstance.contains.mockReturnValue(false);
    mockInstance.remove.mockReturnValue(false);

    expect(() => createKeyValueStorage().removeKey('draft')).not.toThrow();
  });

  it('throws when an existing key is not removed', () => {
    mockInstance.contains.mockReturnValue(true);
    mockInstance.remove.mockReturnValue(false);

    expect(() => createKeyValueStorage().removeKey('draft')).toThrow('Failed to remove key draft');
  });
});

describe('clearAll', () => {
  it('clears the file', () => {
    createKeyValueStorage().clearAll();

    expect(mockInstance.clearAll).toHaveBeenCalledTimes(1);
  });
});
