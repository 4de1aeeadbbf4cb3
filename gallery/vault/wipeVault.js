export default async function wipeVault() {}
