import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import firebaseConfig from '../../firebase.dev.json';

const PERMISSION_DENIED = { code: 'permission-denied' };

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-becoming',
    firestore: {
      ...firebaseConfig.emulators.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), 'allowances/owner'), { hairUsed: 10 }),
  );
});
afterAll(() => environment.cleanup());

function getDatabase(userId) {
  return (
    userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()
  ).firestore();
}

test('the owner reads their allowance', async () => {
  const snapshot = await getDoc(doc(getDatabase('owner'), 'allowances/owner'));
  expect(snapshot.data()).toEqual({ hairUsed: 10 });
});

test.each(['other', null])('user %s cannot read the owner’s allowance', async userId => {
  await expect(getDoc(doc(getDatabase(userId), 'allowances/owner'))).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});

describe.each(['owner', 'other', null])('user %s', userId => {
  test.each([
    [
      'update an allowance',
      database => updateDoc(doc(database, 'allowances/owner'), { hairUsed: 0 }),
    ],
    ['delete an allowance', database => deleteDoc(doc(database, 'allowances/owner'))],
    ['create an allowance', database => setDoc(doc(database, 'allowances/other'), { hairUsed: 0 })],
    ['list allowances', database => getDocs(collection(database, 'allowances'))],
    ['write a subcollection', database => setDoc(doc(database, 'allowances/owner/photos/1'), {})],
    ['read another collection', database => getDoc(doc(database, 'users/owner'))],
    ['write another collection', database => setDoc(doc(database, 'users/owner'), {})],
  ])('cannot %s', async (_description, runOperation) => {
    await expect(runOperation(getDatabase(userId))).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
