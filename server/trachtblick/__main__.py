from trachtblick.cli import cli

cli()
