from daohang.cli import cli

cli(prog_name="python -m daohang")
