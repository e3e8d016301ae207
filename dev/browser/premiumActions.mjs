export async function openPaywall(app) {
  await app.pressButton('Settings');
  await app.pressButton(/^Premium/);
}
