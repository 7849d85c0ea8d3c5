import type { Banner } from '@/core/notices/banner';
import { SECOND } from '@/core/time/durations';
import { FakeNotifier } from '@/dev/fakeNotifier';

const SHOWN_MS = 6 * SECOND;

/** Shows a notification over the page, as a phone would. Its look is in `public/index.html`. */
export class PreviewNotifier extends FakeNotifier {
  override show = ({ title, body, destination }: Banner) => {
    const banner = document.createElement('button');
    banner.className = 'notification';
    banner.textContent = `${title}\n${body}`;
    banner.onclick = () => {
      banner.remove();
      this.tap(destination);
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), SHOWN_MS);
    return Promise.resolve();
  };
}
