// A SubscriptionGate has one method: `check(): Promise<{status, checkedAt}>`.

export const serverGate = ({ api, clock }) => ({
  async check() {
    const fleet = await api().request({ url: "/fleet", isAnswer: (it) => it.subscriptionStatus });
    return { status: fleet.subscriptionStatus, checkedAt: clock.now() };
  },
});

export const localGate =
  (status) =>
  ({ clock }) => ({ check: async () => ({ status, checkedAt: clock.now() }) });
