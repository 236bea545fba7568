import Database from "better-sqlite3";
import { NativeModules } from "react-native";

// The native modules for which jest-expo has no working mock. Import this before the libraries.

/** The one database file that every native connection opens. */
export const databaseFile = new Database(":memory:");

class NativeDatabase {
  async initAsync() {}

  async execAsync(sql) {
    databaseFile.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = databaseFile.prepare(sql);
  }
}

class NativeStatement {
  async runAsync(_database, paramsByIndex) {
    const params = Object.values(paramsByIndex);
    if (!this.statement.reader) return { ...this.statement.run(params), firstRowValues: [] };
    const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(params);
    this.remainingRows = remainingRows;
    return { firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

export const splashScreenModule = { preventAutoHideAsync: jest.fn(), hide: jest.fn() };
export const snackbarModule = { getConstants: () => ({}), show: jest.fn() };

NativeModules.RNSnackbar = snackbarModule;

Object.assign(globalThis.expo.modules, {
  ExpoSQLite: {
    defaultDatabaseDirectory: "SQLite",
    ensureDatabasePathExistsAsync: async () => {},
    NativeDatabase,
    NativeStatement,
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners() {} },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoSplashScreen: splashScreenModule,
  StoreBilling: { getPurchases: async () => [] },
});
