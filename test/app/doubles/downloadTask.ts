import { Platform } from 'react-native';

/**
 * expo-file-system's DownloadTask, after its NetworkTasks.ts and FileSystemDownloadTask in Swift and Kotlin.
 * The line goes quiet at `disk.line.quietAt` bytes, and breaks at `disk.line.breaksAt`.
 */
export const downloadTaskOn = (disk, File) =>
  class DownloadTask {
    state = 'idle';

    constructor(url, target, options = {}) {
      Object.assign(this, { url, target, options });
    }

    static fromSavable({ url, fileUri, resumeData }, options) {
      if (!resumeData) throw new Error('Cannot restore task: DownloadPauseState has no resumeData');
      return Object.assign(new DownloadTask(url, new File(fileUri), options), {
        resumeData,
        state: 'paused',
      });
    }

    insistOn(state, call) {
      if (this.state !== state) throw new Error(`Cannot call ${call}() in state "${this.state}"`);
    }

    async downloadAsync() {
      this.insistOn('idle', 'downloadAsync');
      return this.run({ from: 0, headers: this.options.headers });
    }

    /** Android's resume data is an offset. iOS's holds the whole first request, and new headers are ignored. */
    async resumeAsync() {
      this.insistOn('paused', 'resumeAsync');
      const { resumeData, options } = this;
      return this.run(
        Platform.OS === 'ios'
          ? JSON.parse(atob(resumeData))
          : { from: Number(resumeData), headers: options.headers },
      );
    }

    pause() {
      this.insistOn('active', 'pause');
      this.stopping.abort();
    }

    savable() {
      this.insistOn('paused', 'savable');
      return { url: this.url, fileUri: this.target.uri, isDirectory: false, resumeData: this.resumeData };
    }

    async run({ from, headers }) {
      this.state = 'active';
      this.stopping = new AbortController();
      const { signal } = this.stopping;
      const { sessionType = 'background', onProgress } = this.options;
      const paused = new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
      let reached = from;

      const receive = async () => {
        const bytes = Buffer.from(await disk.serve(this.url, { headers, signal, from, sessionType }));
        const { quietAt = Infinity, breaksAt = Infinity } = disk.line;
        if (signal.aborted) return null;
        reached = Math.min(bytes.length, quietAt, breaksAt);
        if (Platform.OS === 'android') {
          const before = Buffer.concat([disk.files.get(this.target.uri) ?? Buffer.of()], from);
          this.target.write(Buffer.concat([before, bytes.subarray(from, reached)]));
        } else if (reached === bytes.length) this.target.write(bytes);
        onProgress?.({ bytesWritten: reached, totalBytes: bytes.length });
        if (reached === bytes.length) return this.target;
        // A background session waits for the line to come back.
        if (reached === quietAt || (Platform.OS === 'ios' && sessionType === 'background')) return paused;
        throw new Error('Unable to download a file: Connection reset');
      };

      try {
        const file = await Promise.race([receive(), paused]);
        this.state = file ? 'completed' : 'paused';
        if (Platform.OS === 'android') this.resumeData = String(reached);
        else this.resumeData = reached ? btoa(JSON.stringify({ from: reached, headers })) : undefined;
        return file;
      } catch (error) {
        this.state = 'error';
        throw error;
      }
    }
  };
