package testsupport

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// ProxyMode is what a Proxy does with a new connection.
type ProxyMode int

const (
	// ModeForward connects the client to PostgreSQL.
	ModeForward ProxyMode = iota
	// ModeClose closes the connection, as a crashed server does.
	ModeClose
	// ModeUnresponsive keeps the connection open and sends nothing, as a network partition does.
	ModeUnresponsive
)

// Proxy is a TCP proxy that simulates a PostgreSQL outage.
type Proxy struct {
	// DatabaseURL reaches the database through the proxy.
	DatabaseURL string

	mutex       sync.Mutex
	mode        ProxyMode
	connections []net.Conn
}

// StartProxy forwards to databaseURL for the duration of the test.
func StartProxy(tb testing.TB, databaseURL string) *Proxy {
	tb.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(tb, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	proxyURL, err := url.Parse(databaseURL)
	require.NoError(tb, err)
	proxyURL.Host = listener.Addr().String()

	proxy := &Proxy{DatabaseURL: proxyURL.String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.handleConnection(tb.Context(), client, network, address)
		}
	}()
	tb.Cleanup(func() {
		_ = listener.Close()
		proxy.SetMode(ModeClose)
	})
	return proxy
}

// SetMode closes every open connection and applies mode to later ones.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.mode, p.connections = mode, nil
}

func (p *Proxy) handleConnection(ctx context.Context, client net.Conn, network, address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	switch p.mode {
	case ModeClose:
		_ = client.Close()
	case ModeUnresponsive:
		p.connections = append(p.connections, client)
	case ModeForward:
		upstream, err := new(net.Dialer).DialContext(ctx, network, address)
		if err != nil {
			_ = client.Close()
			return
		}
		p.connections = append(p.connections, client, upstream)
		go copyUntilClosed(client, upstream)
		go copyUntilClosed(upstream, client)
	}
}

func copyUntilClosed(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
