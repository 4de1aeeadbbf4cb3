/**
 * An owner who gives `owner.agrees` to each question about a removal: the system's, or ours in each
 * launch that they `watch`. `asked` lists how many photos each was about.
 */
export default function answering(phone) {
  const owner = {
    agrees: true,
    asked: [],
    watch(app) {
      app.trash.question.subscribe((question) => question?.answer(answer(question.count)));
      return app;
    }
  };

  function answer(count) {
    owner.asked.push(count);
    return owner.agrees;
  }

  phone.prompts.handle(({ kind, assetIds }) => kind !== "removal" || answer(assetIds.length));
  return owner;
}
