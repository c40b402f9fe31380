"""ZIP exports of a dossier."""
