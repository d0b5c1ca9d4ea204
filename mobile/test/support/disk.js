const NEVER = new Promise(() => {});

/**
 * What outlives the app on a phone. Every durable change goes through `app.write`, so that a test
 * can kill the app or fill the disk between any two of them.
 */
export function createDisk() {
  let writes = 0;
  let killAt = Infinity;
  let full = { from: Infinity, until: Infinity };

  return {
    /** AsyncStorage: Android's table or iOS's index, and iOS's files for long values. */
    rows: new Map(),
    rowFiles: new Map(),
    spares: new Map(),
    photos: new Map(),
    /** The originals that the camera and the library have handed over. */
    pickerCache: new Set(),
    /** The secure store: its default slot, and the others. */
    tokens: null,
    secrets: new Map(),
    counts: { kills: 0, failedWrites: 0 },

    /** The app dies in place of its next write, or of a later one. */
    killAfter: (count) => (killAt = writes + count),
    fill({ after = 0, lasting = Infinity } = {}) {
      full = { from: writes + after, until: writes + after + lasting };
    },
    heal() {
      killAt = Infinity;
      full = { from: Infinity, until: Infinity };
    },

    /** One run of the app. Once it is dead, none of its calls has an effect or returns. */
    launch() {
      const { counts } = this;
      let announceDeath;
      const app = {
        isDead: false,
        died: new Promise((resolve) => (announceDeath = resolve)),
        kill() {
          app.isDead = true;
          announceDeath();
        },
        async read(look) {
          await Promise.resolve();
          return app.isDead ? NEVER : look();
        },
        async write(change, { needsRoom = true } = {}) {
          await Promise.resolve();
          if (app.isDead) return NEVER;
          if (writes >= killAt) {
            killAt = Infinity;
            counts.kills += 1;
            app.kill();
            return NEVER;
          }
          const isFull = writes >= full.from && writes < full.until;
          writes += 1;
          if (!isFull || !needsRoom) return change();
          counts.failedWrites += 1;
          throw new Error("No space left on device");
        },
      };
      return app;
    },
  };
}
