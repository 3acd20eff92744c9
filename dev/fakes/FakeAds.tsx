import type { CSSProperties, ReactNode } from 'react';

// The fakes import no React Native module, so that the benchmark can load them in plain Node.
const AD_STYLE: CSSProperties = {
  display: 'grid',
  placeItems: 'center',
  background: '#d9dde3',
  color: '#30363f',
  font: '15px Inter_600SemiBold',
};

function FakeAd({ label, height }: { label: string; height: CSSProperties['height'] }): ReactNode {
  return (
    <div role="img" aria-label={label} style={{ ...AD_STYLE, height }}>
      {label}
    </div>
  );
}

export function FakeSplashAd(): ReactNode {
  return <FakeAd label="Test splash ad" height="100%" />;
}

export function FakeBannerAd(): ReactNode {
  return <FakeAd label="Test banner ad" height={50} />;
}
