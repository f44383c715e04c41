import { dropDatabase, listDatabaseNames } from '../../dev/databaseAdmin';
import { getTemplateName } from './testDatabase';

export default async function dropTestDatabases() {
  const databaseNames = await listDatabaseNames();
  await Promise.all(
    databaseNames.filter(name => name.startsWith(getTemplateName())).map(dropDatabase),
  );
}
