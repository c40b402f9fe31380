"""Scan studies, documents and the files behind them."""
