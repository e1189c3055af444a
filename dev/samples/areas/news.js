export default async function loadNewsSamples() {}
