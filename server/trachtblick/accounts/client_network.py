"""The network by which the rate limits identify a client."""

from ipaddress import IPv4Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends

from trachtblick.accounts.dependencies import ClientIp

# One subscriber can use every address of such a prefix.
IPV6_PREFIX_LENGTH = 64


async def provide_client_network(client_ip: ClientIp) -> str:
    """Return an IPv4 address unchanged, and the prefix of an IPv6 address."""
    try:
        address = ip_address(client_ip)
    except ValueError:
        # A proxy can report a name such as "unknown".
        return client_ip
    if isinstance(address, IPv4Address):
        return client_ip
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


ClientNetwork = Annotated[str, Depends(provide_client_network)]
