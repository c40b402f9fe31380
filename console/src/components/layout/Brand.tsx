import logoImage from '@/assets/logo.webp';

export function Brand({ caption }: { caption?: string }) {
  return (
    <div className="flex items-center gap-2">
      <img
        src={logoImage}
        alt=""
        className="size-10 shrink-0 rounded-full bg-[#fff] object-contain"
      />
      <div className="min-w-0">
        <p className="text-heading">Kiem</p>
        {caption && <p className="text-[0.75rem]/4 wrap-break-word text-muted">{caption}</p>}
      </div>
    </div>
  );
}
