import { EXPORT_ARCHIVE_NAME } from '../../src/services/accountServices';
import { SoftwareAuthenticator } from './SoftwareAuthenticator';

class FakeSecureStorage {
  value = null;

  loadValue = async () => this.value;
  saveValue = async (value) => {
    this.value = value;
  };
  removeValue = () => this.saveValue(null);
}

class FakeExportFile {
  /** The content of a copied file is its source URI. */
  contentsByName = new Map();
  /** The contents, by name, that last reached the share sheet. */
  sharedFiles = null;

  downloadFile = async (url, headers) => {
    const response = await fetch(url, { headers });
    await this.writeFile(
      EXPORT_ARCHIVE_NAME,
      new Uint8Array(await response.arrayBuffer()),
    );
    return response.status;
  };
  writeFile = async (fileName, content) => {
    this.contentsByName.set(fileName, content);
  };
  copyFile = (sourceUri, fileName) => this.writeFile(fileName, sourceUri);
  shareFiles = async () => {
    this.sharedFiles = Object.fromEntries(this.contentsByName);
  };
  removeFiles = async () => this.contentsByName.clear();
}

export function createAccountFakes() {
  return {
    appVersion: '1.0 (1)',
    deviceModel: 'Test phone',
    secureStorage: new FakeSecureStorage(),
    passkeys: new SoftwareAuthenticator(),
    exportFile: new FakeExportFile(),
    crashReporter: { recordError: jest.fn() },
  };
}
